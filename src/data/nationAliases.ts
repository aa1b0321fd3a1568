import type { NationCode } from '../types/player';

/** Names that people search for but that are not a nation's display name. */
export const NATION_ALIASES: Readonly<Record<NationCode, string>> = {
  ARE: 'UAE',
  CIV: 'Côte d’Ivoire',
  COD: 'DRC, Democratic Republic of the Congo',
  CPV: 'Cabo Verde',
  CZE: 'Czech Republic',
  IRL: 'Republic of Ireland, Eire',
  MMR: 'Burma',
  NLD: 'Holland, Países Baixos',
  SAU: 'KSA',
  SWZ: 'Swaziland',
  TLS: 'East Timor',
  TUR: 'Turkey',
  USA: 'USA, America',
};
