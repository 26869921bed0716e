import type { ReactNode } from 'react';

import { LegalDocument, type LegalSection } from './LegalDocument';

const SECTIONS: readonly LegalSection[] = [
  {
    title: 'What Fovea is',
    paragraphs: [
      'Fovea is for entertainment and self-practice. It is not a medical device and gives no medical advice.',
      'Your Attention Index is not an age, a percentile, a ranking, a comparison with others or a diagnosis. If you are worried about your attention, talk to a health professional.',
    ],
  },
  {
    title: 'What is always free',
    paragraphs: [
      'The test, the weekly re-test, the daily challenge, three drills, 10 and 25 minute focus sessions, and every result you have earned.',
    ],
  },
  {
    title: 'Fovea Pro',
    paragraphs: [
      'Fovea Pro is an optional monthly or annual subscription. It adds seven drills, daily circuits, and 45 and 90 minute focus sessions.',
      'Your store account is charged the price shown when you confirm the purchase. The subscription then renews automatically for the same period until you cancel. The store tells you before a price rises.',
    ],
  },
  {
    title: 'Cancelling and refunds',
    paragraphs: [
      'Cancel in your store account, or with Manage subscription in Settings, at least 24 hours before the next renewal. You keep Pro until the end of the period you paid for.',
      'Deleting the app or your data does not cancel a subscription. The store handles refunds under its own rules.',
      'When Pro ends, your results, levels and stars stay.',
    ],
  },
  {
    title: 'Using Fovea',
    paragraphs: [
      'Don’t use Fovea while driving or doing anything else that needs your attention. The tasks show brief and moving shapes, so stop if you feel unwell.',
      'Fovea is licensed for your personal use under your store’s standard terms, and is provided as it is. Nothing here limits your rights under consumer law.',
    ],
  },
];

export function TermsScreen(): ReactNode {
  return <LegalDocument title="Terms of use" sections={SECTIONS} />;
}
