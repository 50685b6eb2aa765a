/** Kept in Secret Manager. The other settings come from functions/.env. */
export const SECRETS = ['HASH_KEY', 'SMTP_PASSWORD'] as const;

type SettingName =
  | (typeof SECRETS)[number]
  | 'GCLOUD_PROJECT'
  | 'SMTP_HOST'
  | 'SMTP_PORT'
  | 'SMTP_USER'
  | 'SMS_FROM'
  | 'SMS_GATEWAY_DOMAIN';

export function setting(name: SettingName): string {
  const value = process.env[name];
  if (!value) throw new Error(`The server setting ${name} is missing. See docs/deploying.md.`);
  return value;
}
