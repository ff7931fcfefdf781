export const SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  tablet: { width: 1024, height: 768 },
};

export const PHONE = { viewport: SIZES.phone, hasTouch: true, isMobile: true, locale: 'en-US' };

export const WITH_CAMERA = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];
export const CAMERA_DENIED = ['--use-fake-device-for-media-stream', '--deny-permission-prompts'];
