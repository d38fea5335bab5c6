import {useEffect, useState} from 'react';

import type {Device} from '../device/createDevice';
import iconUrl from '../favicon.svg';
import {Section, SegmentedControl} from './controls';
import {DeviceFrame} from './DeviceFrame';
import {AppSection} from './sections/AppSection';
import {ConnectionSection} from './sections/ConnectionSection';
import {LoginSection} from './sections/LoginSection';
import {PushSection} from './sections/PushSection';
import {ScannerSection} from './sections/ScannerSection';
import {ShareSection} from './sections/ShareSection';
import type {DeviceType, Orientation} from './screenSizes';

export function PreviewPage() {
  const [device, setDevice] = useState<Device | null>(null);
  const [deviceType, setDeviceType] = useState<DeviceType>('phone');
  const [orientation, setOrientation] = useState<Orientation>('portrait');

  useEffect(() => {
    const handleStart = (event: CustomEvent<Device>) => setDevice(event.detail);
    window.addEventListener('devicestart', handleStart);
    return () => window.removeEventListener('devicestart', handleStart);
  }, []);

  return (
    <>
      <DeviceFrame deviceType={deviceType} orientation={orientation} />
      <aside aria-label="Control panel">
        <header>
          <img src={iconUrl} alt="" />
          <h1>Samplecase</h1>
          <a href="/admin" target="_blank">
            Back office
          </a>
        </header>
        <Section title="Device">
          <SegmentedControl
            value={deviceType}
            onChange={setDeviceType}
            options={[
              {value: 'phone', label: 'Phone', icon: 'phone-portrait-outline'},
              {value: 'tablet', label: 'Tablet', icon: 'tablet-portrait-outline'},
            ]}
          />
          <SegmentedControl
            value={orientation}
            onChange={setOrientation}
            options={[
              {value: 'portrait', label: 'Portrait', icon: 'swap-vertical'},
              {value: 'landscape', label: 'Landscape', icon: 'swap-horizontal'},
            ]}
          />
        </Section>
        {device !== null && (
          <>
            <ConnectionSection device={device} />
            <LoginSection device={device} />
            <ScannerSection device={device} />
            <PushSection device={device} />
            <ShareSection device={device} />
            <AppSection device={device} />
          </>
        )}
      </aside>
    </>
  );
}
