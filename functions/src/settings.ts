/** Kept in Secret Manager. */
export const SECRETS = ['HASH_KEY', 'SMTP_PASSWORD'] as const;
/** Kept in functions/.env. */
export const PARAMS = [
  'SMTP_HOST',
  'SMTP_PORT',
  'SMTP_USER',
  'SMS_FROM',
  'SMS_GATEWAY_DOMAIN',
] as const;

type SettingName = (typeof SECRETS)[number] | (typeof PARAMS)[number] | 'GCLOUD_PROJECT';

export function setting(name: SettingName): string {
  const value = process.env[name];
  if (!value) throw new Error(`The server setting ${name} is missing. See docs/deploying.md.`);
  return value;
}
