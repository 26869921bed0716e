import type { ReactNode } from 'react';

import { LegalDocument, type LegalSection } from './LegalDocument';

const SECTIONS: readonly LegalSection[] = [
  {
    title: 'In short',
    paragraphs: [
      'Your data stays on this phone. Fovea has no account, no ads, no analytics and no server of its own.',
    ],
  },
  {
    title: 'What this phone keeps',
    paragraphs: [
      'Your results and the timing of your taps, your focus sessions and their task names, your settings, and whether you have Fovea Pro.',
      'Reminders are scheduled on the phone itself. During a focus session, its task name can appear on your lock screen.',
    ],
  },
  {
    title: 'Purchases',
    paragraphs: [
      'Fovea contacts your app store to show prices, make or restore a purchase, and check your subscription. It sends none of your results.',
      'The store handles payment under its own privacy policy. Fovea never sees your payment details.',
    ],
  },
  {
    title: 'What you share',
    paragraphs: [
      'A daily grid, a CSV export or a backup leaves Fovea only when you share it, and only to where you choose. These files are not encrypted, and a backup includes your task names.',
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      'Delete all data in Settings removes everything except your subscription status. Uninstalling Fovea removes that too. We hold no copy, so only a backup of your own can bring your history back.',
    ],
  },
];

export function PrivacyScreen(): ReactNode {
  return <LegalDocument title="Privacy policy" sections={SECTIONS} />;
}
