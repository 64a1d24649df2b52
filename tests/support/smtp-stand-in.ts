import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server on loopback, for the running test. It knows no mailbox at refused.*. */
export async function startSmtpServer() {
  const mails: { from: string; to: string[]; raw: string }[] = [];
  const smtp = new SMTPServer({
    logger: false,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'mail secret' ? done(null, { user: username }) : done(new Error('Bad login')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.includes('@refused.') ? new Error(`<${address}> is unknown`) : null),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      mails.push({ from: envelope.mailFrom.address, to, raw: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));

  return {
    mails,
    env: {
      SMTP_URL: `smtp://mailer:mail%20secret@127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Hedge Finder <codes@example.com>',
    },
    lastCode: () => /code is (\d{6})/.exec(mails.at(-1)!.raw)![1],
  };
}
