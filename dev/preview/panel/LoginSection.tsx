import {SAMPLE_ACCOUNTS} from '../../samples/accounts';
import {restartAppAs} from '../testLogin';
import {Section} from './controls';

const LOGINS = {
  Manager: SAMPLE_ACCOUNTS.manager,
  Welder: SAMPLE_ACCOUNTS.welder,
  Viewer: SAMPLE_ACCOUNTS.viewer,
};

export function LoginSection({error}: {error: Error | null}) {
  return (
    <Section title="Test logins">
      <div className="buttons">
        {Object.entries(LOGINS).map(([role, {email}]) => (
          <button key={role} title={email} onClick={() => restartAppAs(email)}>
            {role}
          </button>
        ))}
      </div>
      <p>Or sign up in the app with any email address.</p>
      {error && <p role="alert">Sign-in failed: {error.message}</p>}
    </Section>
  );
}
