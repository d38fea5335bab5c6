export type DeviceType = 'phone' | 'tablet';
export type Orientation = 'portrait' | 'landscape';
type Size = {width: number; height: number};

const portraitSizes: Record<DeviceType, Size> = {
  phone: {width: 390, height: 844},
  tablet: {width: 820, height: 1180},
};

export function getScreenSize(deviceType: DeviceType, orientation: Orientation): Size {
  const {width, height} = portraitSizes[deviceType];
  return orientation === 'portrait' ? {width, height} : {width: height, height: width};
}
