import type { NationCode } from '../types/player';

function parseCodes(...lines: string[]): readonly NationCode[] {
  return lines.join(' ').split(' ');
}

/** The groups that a rule can exempt. docs/quota.md has the sources. */
export const NATION_GROUPS = {
  eu: parseCodes(
    'AUT BEL BGR CYP CZE DEU DNK ESP EST FIN FRA GRC HRV HUN IRL ITA LTU LUX LVA MLT NLD POL PRT',
    'ROU SVK SVN SWE',
    // The rest of the European Economic Area.
    'ISL LIE NOR',
    // Football nations whose citizens hold a French, Dutch or Danish passport.
    'GLP GUF MAF MTQ MYT NCL PYF REU ABW BES CUW SXM FRO GRL',
  ),
  eaeu: parseCodes('ARM BLR KAZ KGZ RUS'),
  cotonou: parseCodes(
    'AGO BDI BEN BFA BWA CAF CIV CMR COD COG COM CPV DJI ERI ETH GAB GHA GIN GMB GNB GNQ KEN LBR',
    'LSO MDG MLI MOZ MRT MUS MWI NAM NER NGA RWA SDN SEN SLE SOM STP SWZ SYC TCD TGO TZA UGA ZAF',
    'ZMB ZWE ATG BHS BLZ BRB DMA DOM GRD GUY HTI JAM KNA LCA SUR TTO VCT COK FJI FSM KIR MHL NIU',
    'NRU PLW PNG SLB TLS TON TUV VUT WSM',
  ),
  euAssociates: parseCodes(
    'ARM AZE BLR CHE DZA GEO KAZ KGZ MAR MDA RUS TUN TUR UKR UZB',
    // Stabilisation agreements, and the United Kingdom's cooperation agreement.
    'ALB BIH MKD MNE SRB ENG NIR SCO WAL',
  ),
  jLeaguePartners: parseCodes('IDN KHM MMR MYS QAT SGP THA VNM'),
};
