import { jest } from '@jest/globals';

export const ImpactFeedbackStyle = { Heavy: 'heavy' };
export const NotificationFeedbackType = { Success: 'success' };

export const impactAsync = jest.fn(async (_style: string) => undefined);
export const notificationAsync = jest.fn(async (_type: string) => undefined);
