import type {Device} from '../../device/createDevice';
import type {FakePermission} from '../../standIns/FakePermission';
import {Icon, Section} from '../controls';

function DenialCheckbox({label, permission}: {label: string; permission: FakePermission}) {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={permission.status === 'denied'}
        onChange={event => {
          permission.status = event.target.checked ? 'denied' : 'granted';
        }}
      />
      {label}
    </label>
  );
}

export function AppSection({device}: {device: Device}) {
  return (
    <Section title="App">
      <div className="row">
        <DenialCheckbox label="Deny camera" permission={device.services.cameraPermission} />
        <DenialCheckbox label="Deny notifications" permission={device.services.push} />
      </div>
      <label>
        <input
          type="checkbox"
          onChange={event => device.setFontScale(event.target.checked ? 2 : 1)}
        />
        200% text size
      </label>
      <div className="row">
        <button onClick={device.restartApp}>
          <Icon name="refresh" />
          Restart
        </button>
        <button onClick={device.eraseData}>
          <Icon name="trash-outline" />
          Erase device
        </button>
      </div>
      <button onClick={() => device.services.backgroundFetch.runTask()}>
        <Icon name="time-outline" />
        Run background sync
      </button>
    </Section>
  );
}
