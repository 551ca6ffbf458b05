/** The variables of a production server that listens on a free loopback port. */
export function createEnvironment({
  databaseUrl,
  mediaDirectory,
  encryptionKey,
  smtpUrl,
}) {
  return {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    ENCRYPTION_KEY: encryptionKey.toString('base64'),
    SMTP_URL: smtpUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    PUBLIC_URL: 'https://api.example.com',
    TRUSTED_PROXY_COUNT: '0',
    MAIL_FROM: 'Carchi <no-reply@example.com>',
    CUSTOMER_CENTER_PHONE: '02-0000-0000',
    TRANSFER_BANK: 'Example Bank|예시은행',
    TRANSFER_ACCOUNT_NUMBER: '000-000000-000',
    TRANSFER_ACCOUNT_HOLDER: 'Carchi',
  };
}
