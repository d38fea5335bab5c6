import {useLayoutEffect, useRef, useState} from 'react';

import {getScreenSize, type DeviceType, type Orientation} from './screenSizes';

/** The bezel and the space around it, on both sides together. */
const FRAME_MARGIN = 72;

type Props = {deviceType: DeviceType; orientation: Orientation};

/** The app runs in an iframe, so its window dimensions and modals are those of the device. */
export function DeviceFrame({deviceType, orientation}: Props) {
  const containerRef = useRef<HTMLElement>(null);
  const [scale, setScale] = useState(1);
  const {width, height} = getScreenSize(deviceType, orientation);

  useLayoutEffect(() => {
    const observer = new ResizeObserver(([{contentRect}]) => {
      const horizontalScale = contentRect.width / (width + FRAME_MARGIN);
      const verticalScale = contentRect.height / (height + FRAME_MARGIN);
      setScale(Math.min(1, horizontalScale, verticalScale));
    });
    observer.observe(containerRef.current!);
    return () => observer.disconnect();
  }, [width, height]);

  return (
    <main ref={containerRef}>
      <div className={`device ${deviceType} ${orientation}`} style={{transform: `scale(${scale})`}}>
        <iframe title="App" src="device.html?systemBars" width={width} height={height} />
      </div>
    </main>
  );
}
