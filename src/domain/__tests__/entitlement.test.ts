import { getNextRenewalDate, getSubscriptionStatus, hasProAccess } from '../entitlement';

const BEFORE_EXPIRY = new Date('2027-02-09T11:59:59Z');
const EXPIRY = new Date('2027-02-09T12:00:00Z');
const PRO = {
  pro: true,
  productId: 'fovea_pro_monthly',
  expiresAt: '2027-02-09T07:00:00-05:00',
  lastCheckedAt: '2027-01-09T07:00:00-05:00',
};

describe('hasProAccess', () => {
  it('grants access before expiresAt', () => {
    expect(hasProAccess(PRO, BEFORE_EXPIRY)).toBe(true);
  });

  it('denies access from expiresAt', () => {
    expect(hasProAccess(PRO, EXPIRY)).toBe(false);
  });

  it('grants access when expiresAt is null', () => {
    expect(hasProAccess({ ...PRO, expiresAt: null }, EXPIRY)).toBe(true);
  });

  it('denies access when pro is false', () => {
    expect(hasProAccess({ ...PRO, pro: false }, BEFORE_EXPIRY)).toBe(false);
  });
});

describe('getSubscriptionStatus', () => {
  it('is free before the store has answered', () => {
    expect(getSubscriptionStatus(null, EXPIRY)).toBe('free');
  });

  it('is active before expiresAt', () => {
    expect(getSubscriptionStatus(PRO, BEFORE_EXPIRY)).toBe('active');
  });

  it('is unconfirmed from expiresAt', () => {
    expect(getSubscriptionStatus(PRO, EXPIRY)).toBe('unconfirmed');
  });
});

describe('getNextRenewalDate', () => {
  it.each`
    situation                        | plan         | purchasedAt     | now             | expected
    ${'a new purchase'}              | ${'monthly'} | ${'2027-01-09'} | ${'2027-01-09'} | ${'2027-02-09'}
    ${'the day before a renewal'}    | ${'monthly'} | ${'2025-06-20'} | ${'2027-01-19'} | ${'2027-01-20'}
    ${'the instant of a renewal'}    | ${'monthly'} | ${'2025-06-20'} | ${'2027-01-20'} | ${'2027-02-20'}
    ${'a shorter month'}             | ${'monthly'} | ${'2027-01-31'} | ${'2027-02-01'} | ${'2027-02-28'}
    ${'a clock before the purchase'} | ${'monthly'} | ${'2027-01-09'} | ${'2026-03-01'} | ${'2027-02-09'}
    ${'a third year'}                | ${'annual'}  | ${'2024-06-20'} | ${'2027-01-09'} | ${'2027-06-20'}
    ${'a purchase on a leap day'}    | ${'annual'}  | ${'2028-02-29'} | ${'2028-03-01'} | ${'2029-02-28'}
  `('returns $expected for $situation', ({ plan, purchasedAt, now, expected }) => {
    const createNoonDate = (dateKey) => new Date(`${dateKey}T12:00:00`);

    const renewalDate = getNextRenewalDate(
      `fovea_pro_${plan}`,
      createNoonDate(purchasedAt),
      createNoonDate(now),
    );

    expect(renewalDate).toEqual(createNoonDate(expected));
  });
});
