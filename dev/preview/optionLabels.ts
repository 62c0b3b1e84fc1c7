import type { PreviewSettings } from './previewSettings';

export type SelectSettingName = Exclude<
  keyof PreviewSettings,
  'insets' | 'now'
>;

export const OPTION_LABELS: {
  [Name in SelectSettingName]: Record<PreviewSettings[Name], string>;
} = {
  scenario: {
    fresh: 'Fresh install',
    free: 'Free, quiz taken',
    lifetime: 'Lifetime, no records',
    'eight-weeks': 'Eight weeks of records',
    'one-year': 'One year of records',
    'ten-years': 'Ten years of records',
  },
  network: { online: 'Online', slow: 'Slow', offline: 'Offline' },
  storage: {
    working: 'Working',
    readsFail: 'Reads fail',
    writesFail: 'Writes fail',
  },
  store: {
    purchased: 'Purchased',
    slow: 'Purchased after a delay',
    awaitingApproval: 'Awaiting approval',
    cancelled: 'Cancelled',
    refused: 'Payment declined',
    unreachable: 'Store unreachable',
  },
  notifications: { allowed: 'Allowed', denied: 'Denied' },
};
