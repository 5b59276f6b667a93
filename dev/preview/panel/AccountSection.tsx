import { useEffect, useState } from 'react';
import { getLatestCode, signInDevice } from './actions';
import { useAction } from './useAction';

const INBOX_POLL_INTERVAL_MS = 1500;

const ACCOUNTS = [
  { name: 'Spotter', email: 'spotter@example.com', description: 'A full collection' },
  { name: 'Member', email: 'member@example.com', description: 'The daily feature' },
  { name: 'Newcomer', email: 'newcomer@example.com', description: 'Nothing yet' },
];

function LatestCode() {
  const [latest, setLatest] = useState<Awaited<ReturnType<typeof getLatestCode>>>(null);

  useEffect(() => {
    const timer = setInterval(
      () => getLatestCode().then(setLatest, () => setLatest(null)),
      INBOX_POLL_INTERVAL_MS
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="row">
      <span>
        Latest e-mailed code
        <small>{latest?.email ?? 'Request one in the app, with any address'}</small>
      </span>
      <output>{latest?.code ?? '––––––'}</output>
    </div>
  );
}

export function AccountSection({ onSignIn }: { onSignIn(): void }) {
  const { isRunning, runAction, statusLine } = useAction();

  async function signIn(email: string): Promise<string> {
    await signInDevice(email);
    onSignIn();
    return `Signed in as ${email}.`;
  }

  return (
    <section>
      <h2>Sign in as</h2>
      <div className="buttons">
        {ACCOUNTS.map(({ name, email, description }) => (
          <button key={email} disabled={isRunning} onClick={() => runAction(() => signIn(email))}>
            {name}
            <small>{description}</small>
          </button>
        ))}
      </div>
      {statusLine}
      <LatestCode />
    </section>
  );
}
