import {connectionIcons, networkStates, useConnectionType} from '../../device/connectionType';
import type {Device} from '../../device/createDevice';
import {Section, SegmentedControl} from '../controls';

export function ConnectionSection({device}: {device: Device}) {
  const {network} = device.services;
  const connectionType = useConnectionType(network);

  return (
    <Section title="Connection">
      <SegmentedControl
        value={connectionType}
        onChange={value => network.setState(networkStates[value])}
        options={[
          {value: 'wifi', label: 'Wi-Fi', icon: connectionIcons.wifi},
          {value: 'cellular', label: 'Cellular', icon: connectionIcons.cellular},
          {value: 'offline', label: 'Offline', icon: connectionIcons.offline},
        ]}
      />
    </Section>
  );
}
