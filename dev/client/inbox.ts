import axios from 'axios';

export interface InboxMessage {
  id: string;
  time: string;
  subject: string;
  text: string;
  html?: string;
  to: { address: string }[];
}

const POLL_INTERVAL_MS = 100;
const DELIVERY_TIMEOUT_MS = 20_000;

/** Lists MailDev's messages, oldest first: those sent to `email`, or all of them. */
export async function listMessages(inboxUrl: string, email?: string): Promise<InboxMessage[]> {
  const params = { 'to.address': email?.toLowerCase() };
  return (await axios.get<InboxMessage[]>(`${inboxUrl}/api/email`, { params })).data;
}

export function findSignInCode(message: InboxMessage): string | null {
  return /\b\d{6}\b/.exec(message.text)?.[0] ?? null;
}

/** Runs `sendMessage`, and resolves to the first message that `email` receives after it starts. */
export async function waitForMessage(
  inboxUrl: string,
  email: string,
  sendMessage: () => Promise<unknown>
): Promise<InboxMessage> {
  const previousIds = new Set((await listMessages(inboxUrl, email)).map(({ id }) => id));
  await sendMessage();
  const deadline = Date.now() + DELIVERY_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const message = (await listMessages(inboxUrl, email)).find(({ id }) => !previousIds.has(id));
    if (message) {
      return message;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`no message reached ${email} within DELIVERY_TIMEOUT_MS=${DELIVERY_TIMEOUT_MS}`);
}

export async function waitForSignInCode(
  inboxUrl: string,
  email: string,
  requestCode: () => Promise<unknown>
): Promise<string> {
  const message = await waitForMessage(inboxUrl, email, requestCode);
  const code = findSignInCode(message);
  if (!code) {
    throw new Error(`the message '${message.subject}' to ${email} contains no six-digit code`);
  }
  return code;
}
