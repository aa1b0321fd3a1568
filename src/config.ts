import type { PlanId } from './types/billing';

/** `npm run check:native` compares this with package.json and both native projects. */
export const APP_VERSION = '1.1.0';

/** HTTPS base URL of the player database API, without a trailing slash. See docs/release.md. */
export const BACKEND_URL = 'https://api.squadsheet.example';

/** Two auto-renewable subscriptions in one App Store subscription group. */
export const APP_STORE_PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'app.squadsheet.pro.monthly',
  annual: 'app.squadsheet.pro.annual',
};

/** One Google Play subscription with two base plans, so that a user cannot own both at once. */
export const PLAY_PRODUCT_ID = 'app.squadsheet.pro';
export const PLAY_BASE_PLAN_IDS: Record<PlanId, string> = { monthly: 'monthly', annual: 'annual' };
