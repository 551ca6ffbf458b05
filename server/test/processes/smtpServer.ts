import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Receives mail on a loopback port until the current test ends. `smtpOptions` are those of SMTPServer. */
export async function startSmtpServer(smtpOptions = {}) {
  const mails = [];
  let acceptance = Promise.resolve();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, callback) {
      mails.push({
        ...(await simpleParser(stream)),
        recipients: envelope.rcptTo.map(({ address }) => address),
      });
      await acceptance;
      callback();
    },
    ...smtpOptions,
  });
  // A client that times out or is killed resets its connection.
  smtpServer.on('error', () => undefined);
  await new Promise(resolve => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise(resolve => smtpServer.close(resolve)));

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    mails,
    getLatestCode: (recipient: string) =>
      /\d{6}/.exec(
        mails.findLast(mail => mail.recipients.includes(recipient)).text,
      )[0],
    /** Withholds the reply to every mail until the returned function is called. */
    suspendReplies() {
      let resumeReplies;
      acceptance = new Promise(resolve => (resumeReplies = resolve));
      return resumeReplies;
    },
  };
}
