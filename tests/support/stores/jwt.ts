import { type KeyObject, sign, verify } from 'node:crypto';

const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
const decode = (part: string) => JSON.parse(Buffer.from(part, 'base64url').toString());
const asJwsKey = (key: KeyObject) => ({ key, dsaEncoding: 'ieee-p1363' as const });

export function signJwt(header: object, claims: object, key: KeyObject) {
  const content = `${encode(header)}.${encode(claims)}`;
  return `${content}.${sign('sha256', Buffer.from(content), asJwsKey(key)).toString('base64url')}`;
}

/** Null unless the key signed it, it has not run out, and it was made to last an hour at most. */
export function readJwt(jwt: string, key: KeyObject, nowMs: number) {
  const [header = '', body = '', signature = ''] = jwt.split('.');
  const content = Buffer.from(`${header}.${body}`);
  if (!verify('sha256', content, asJwsKey(key), Buffer.from(signature, 'base64url'))) return null;
  const claims = decode(body);
  const isCurrent = claims.exp * 1000 > nowMs && claims.exp - claims.iat <= 3600;
  return isCurrent ? { ...decode(header), ...claims } : null;
}
