import { startBackend } from '../../testing/backend';
import { startSmtp } from '../../testing/smtp';

export type Product = Awaited<ReturnType<typeof startProduct>>;

/** The built backend on fresh data, serving the built app and sending through a real SMTP server. */
export async function startProduct() {
  const smtp = await startSmtp();
  const backend = await startBackend({ smtpUrl: smtp.url });
  return { url: backend.url, smtp, backend, stop: () => backend.stop().then(smtp.stop) };
}
