import { useState } from 'react';
import { formatPhone } from '../../src/utils/formatPhone';
import { usePolledList } from './usePolledList';

const VISIBLE_CODE_COUNT = 3;
const CONFIRMATION_DURATION_MS = 1200;

function CopyButton({ text }: { text: string }) {
  const [isCopied, setIsCopied] = useState(false);

  async function copyText() {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
    setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
  }

  return (
    <button aria-label={`Copy ${text}`} onClick={copyText}>
      {isCopied ? 'Copied' : 'Copy'}
    </button>
  );
}

export function LatestCodes() {
  const messages = usePolledList<{ recipient: string; code: string | null }>(
    '/api/dev/messages',
  );
  const codeMessages = messages?.filter(message => message.code !== null);
  return (
    <section aria-label="Latest codes">
      <h2>Latest codes</h2>
      {!codeMessages && <p>Waiting for the dev server.</p>}
      {codeMessages?.length === 0 && (
        <p>Request a code in the app, with any address or 010 number.</p>
      )}
      {codeMessages?.slice(0, VISIBLE_CODE_COUNT).map(({ recipient, code }) => (
        <div className="row" key={recipient + code}>
          <span>
            <code>{code}</code>
            <small>{formatPhone(recipient)}</small>
          </span>
          <CopyButton text={code ?? ''} />
        </div>
      ))}
    </section>
  );
}

export function TestLogins() {
  const logins = usePolledList<{ email: string; description: string }>(
    '/api/dev/logins',
  );
  return (
    <section aria-label="Test logins">
      <h2>Test logins</h2>
      {logins?.map(({ email, description }) => (
        <div className="row" key={email}>
          <span>
            {email}
            <small>{description}</small>
          </span>
          <CopyButton text={email} />
        </div>
      ))}
    </section>
  );
}
