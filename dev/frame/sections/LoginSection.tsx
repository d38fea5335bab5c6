import type {Device} from '../../device/createDevice';
import {typeText} from '../../device/keyboard';
import logins from '../../logins.json';
import {Icon, Section} from '../controls';

export function LoginSection({device}: {device: Device}) {
  function fillField(type: 'email' | 'password', text: string) {
    const input = device.document.querySelector<HTMLInputElement>(`input[type=${type}]`);
    if (input !== null) {
      input.select();
      typeText(input, text);
    }
  }

  return (
    <Section title="Demo logins">
      {logins.map(({email, password, description}) => (
        <button
          key={email}
          className="list-item"
          title="Fill in the sign-in form"
          onClick={() => {
            fillField('email', email);
            fillField('password', password);
          }}>
          <span>
            {description}
            <small>
              {email} · {password}
            </small>
          </span>
          <Icon name="log-in-outline" />
        </button>
      ))}
    </Section>
  );
}
