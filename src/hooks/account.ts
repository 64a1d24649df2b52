export { useDeleteAccount } from './user';
