import {useEffect, useState} from 'react';

import {
  findLink,
  findSignInCode,
  getDeepLinkPath,
  type MailMessage,
} from '../../mail';
import type {Backend} from '../backend';
import {restartApp} from '../restartApp';
import {Section} from './controls';

const POLL_INTERVAL_MS = 1000;

/** Returns null while the mail sink does not answer. */
function useMessages(backend: Backend): MailMessage[] | null {
  const [messages, setMessages] = useState<MailMessage[] | null>([]);
  useEffect(() => {
    const intervalId = setInterval(() => {
      backend.listMessages().then(setMessages, () => setMessages(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [backend]);
  return messages;
}

export function MailSection({backend}: {backend: Backend}) {
  const messages = useMessages(backend);
  const codeMessage = messages?.find(findSignInCode);
  const inviteMessage = messages?.find(findLink);
  const inviteLink = inviteMessage && findLink(inviteMessage);

  return (
    <Section title="Mail">
      {!messages && <p role="alert">The mail sink does not answer.</p>}
      {codeMessage ? (
        <div className="field">
          <p>Code for {codeMessage.recipient}</p>
          <output className="sign-in-code">
            {findSignInCode(codeMessage)}
          </output>
        </div>
      ) : (
        <p>The last sign-in code appears here.</p>
      )}
      {inviteLink ? (
        <div className="field">
          <p>
            <a href={inviteLink} target="_blank" rel="noreferrer">
              Invite
            </a>{' '}
            for {inviteMessage.recipient}
          </p>
          <button onClick={() => restartApp(getDeepLinkPath(inviteLink))}>
            Open in app
          </button>
        </div>
      ) : (
        <p>The last invite link appears here.</p>
      )}
    </Section>
  );
}
