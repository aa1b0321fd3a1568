export { HeroCloseButton } from './HeroCloseButton';
export { IconTile } from './IconTile';
export { PitchBackdrop, PRO_BACKGROUND_COLOR } from './PitchBackdrop';
export { ProBenefits } from './ProBenefits';
export { ProHero } from './ProHero';
export { PromotionBanner } from './PromotionBanner';
export { PromotionInterstitial } from './PromotionInterstitial';
export { ShirtTrio } from './ShirtTrio';
