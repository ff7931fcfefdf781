import { DEFAULTS } from '../settings/settings';

export const HELP = `Usage: termite-report [command]

  (no command)     Run the backend and serve the web app
  server           Run the backend; the web app need not be built
  backup <folder>  Copy the data into a new folder; the backend may be running
  --help           Show this text

Settings, from the environment:

  PORT              Port to listen on (default ${DEFAULTS.port})
  HOST              Address to listen on (default ${DEFAULTS.host})
  DATA_DIR          Folder for the database, photos and reports (default ${DEFAULTS.dataDir})
  SMTP_URL          Mail server, such as smtps://user:password@mail.example.com
                    Without it, mail goes to a local inbox with a web page
  MAIL_FROM         Sender address; needed with SMTP_URL
  ALLOWED_EMAILS    Addresses or domains that may sign in; needed with SMTP_URL
  DAILY_MAIL_LIMIT  Reports and receipts an account may mail in 24 hours (default ${DEFAULTS.dailyMailLimit})
  NODE_ENV          "production" refuses to start without SMTP_URL`;
