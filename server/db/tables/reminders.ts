import type { CalendarDate } from '@/common/dates';

export interface ReminderTables {
  sent_reminders: {
    user_id: string;
    position_id: string;
    ends_on: CalendarDate;
    stage: 'week_before' | 'day_before';
  };
}
