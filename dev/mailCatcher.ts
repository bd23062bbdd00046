/** Accepts the server's mail, prints it, and lists it as JSON at `/?to=ADDRESS`. */
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { getPorts, HOST } from './ports';

export interface CaughtMail {
  to: string[];
  subject: string;
  text: string;
}

const ports = getPorts();
const mails: CaughtMail[] = [];

async function storeMail(
  stream: NodeJS.ReadableStream,
  to: string[],
): Promise<void> {
  const { subject = '', text = '' } = await PostalMime.parse(
    await buffer(stream),
  );
  mails.unshift({ to, subject, text });
  console.log(`To ${to.join(', ')}: ${subject}\n${text.trim()}`);
}

new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onData(stream, session, callback) {
    const recipients = session.envelope.rcptTo.map(({ address }) => address);
    storeMail(stream, recipients).then(() => callback(), callback);
  },
}).listen(ports.smtp, HOST);

createServer((request, response) => {
  const recipient = new URL(
    request.url ?? '/',
    `http://${HOST}`,
  ).searchParams.get('to');
  const matches = mails.filter(
    mail => !recipient || mail.to.includes(recipient),
  );
  response.setHeader('Content-Type', 'application/json');
  response.end(JSON.stringify(matches, null, 2));
}).listen(ports.inbox, HOST);
