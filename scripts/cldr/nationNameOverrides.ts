import type { NationCode } from '../../src/types/player';
import type { LanguageCode } from '../../src/types/settings';

/** Model-translated names that CLDR lacks, and the names that fans use in place of formal ones. */
export const NATION_NAME_OVERRIDES: Record<LanguageCode, Record<NationCode, string>> = {
  en: { COD: 'DR Congo', COG: 'Congo', CIV: 'Ivory Coast', BIH: 'Bosnia and Herzegovina' },
  tr: {
    NIR: 'Kuzey İrlanda',
    COD: 'Demokratik Kongo',
    COG: 'Kongo',
    CIV: 'Fildişi Sahili',
    USA: 'ABD',
    CPV: 'Yeşil Burun Adaları',
  },
  es: { NIR: 'Irlanda del Norte', COD: 'RD del Congo', CIV: 'Costa de Marfil' },
  pt: { NIR: 'Irlanda do Norte', COD: 'RD Congo', COG: 'Congo', NLD: 'Holanda' },
  de: {
    NIR: 'Nordirland',
    COD: 'DR Kongo',
    COG: 'Kongo',
    CIV: 'Elfenbeinküste',
    USA: 'USA',
    CPV: 'Kap Verde',
  },
  fr: { NIR: 'Irlande du Nord', COD: 'RD Congo', COG: 'Congo' },
  it: { NIR: 'Irlanda del Nord', COD: 'RD del Congo', COG: 'Congo' },
  nl: { NIR: 'Noord-Ierland', COD: 'DR Congo' },
  pl: { NIR: 'Irlandia Północna', COD: 'DR Konga', CIV: 'Wybrzeże Kości Słoniowej', ZAF: 'RPA' },
  sv: { NIR: 'Nordirland', COD: 'DR Kongo' },
  ru: {
    NIR: 'Северная Ирландия',
    COD: 'ДР Конго',
    COG: 'Конго',
    KOR: 'Южная Корея',
    USA: 'США',
    ZAF: 'ЮАР',
  },
  uk: { NIR: 'Північна Ірландія', COD: 'ДР Конго', COG: 'Конго', USA: 'США', ZAF: 'ПАР' },
  el: { NIR: 'Βόρεια Ιρλανδία', COD: 'ΛΔ Κονγκό', COG: 'Κονγκό', NLD: 'Ολλανδία', USA: 'ΗΠΑ' },
  ar: {
    NIR: 'أيرلندا الشمالية',
    COD: 'الكونغو الديمقراطية',
    COG: 'الكونغو',
    SAU: 'السعودية',
    ARE: 'الإمارات',
  },
  ja: { NIR: '北アイルランド', COD: 'コンゴ民主共和国', COG: 'コンゴ共和国', USA: 'アメリカ' },
  ko: { NIR: '북아일랜드', COD: '콩고민주공화국', COG: '콩고 공화국', WAL: '웨일스', AUS: '호주' },
  zh: { NIR: '北爱尔兰' },
  id: { NIR: 'Irlandia Utara', COD: 'RD Kongo', COG: 'Kongo', CIV: 'Pantai Gading' },
  vi: { NIR: 'Bắc Ireland', COD: 'CHDC Congo', COG: 'Congo', CIV: 'Bờ Biển Ngà', ENG: 'Anh' },
  th: { NIR: 'ไอร์แลนด์เหนือ', COD: 'ดีอาร์คองโก', COG: 'คองโก', CIV: 'ไอวอรีโคสต์' },
};
