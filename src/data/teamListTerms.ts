import type { RoleLabel } from '../types/formation';
import type { Position } from '../types/player';

// Each value lists terms in the app's 20 languages, separated by commas. Case, accents, punctuation
// and digits are ignored, so "ilk" also matches "İlk 11".

export const SECTION_TERMS = {
  starters: `starters, starting, starting xi, starting eleven, starting lineup, starting line up,
    xi, first xi, lineup, line up, team, squad, players, name, names,
    formation, ilk, ilk on bir, kadro,
    diziliş, oyuncular, titulares, once, once inicial, alineación, plantilla, convocados, jugadores,
    escalação, onze, onze inicial, elenco, jogadores, startelf, aufstellung, kader, titulaires,
    compo, composition, effectif, joueurs, titolari, formazione, convocati, giocatori, basis,
    basiself, opstelling, selectie, spelers, skład, wyjściowy skład, startelva, laguppställning,
    trupp, состав, основа, основной состав, стартовый состав, склад, стартовий склад, ενδεκάδα,
    βασικοί, σύνθεση, التشكيلة, التشكيل, التشكيلة الأساسية, الأساسيون, スタメン, 先発, メンバー, 선발,
    선발 명단, 라인업, 首发, 首发阵容, 阵容, susunan pemain, pemain inti, starter, đội hình,
    đội hình chính, đá chính, ตัวจริง, รายชื่อ`,
  substitutes: `subs, sub, substitutes, substitute, bench, on the bench, reserves, unused subs,
    yedekler, yedek, suplentes, banquillo, reservas, banco, ersatz, ersatzbank, bank,
    ersatzspieler, auswechselspieler, remplaçants, banc, panchina, riserve, a disposizione, wissels,
    wisselspelers, rezerwowi, rezerwa, ławka, avbytare, ersättare, bänk, bänken, запасные, запас,
    замены, скамейка, запасні, заміни, лава, αναπληρωματικοί, πάγκος, البدلاء, بدلاء, الاحتياط,
    احتياط, دكة البدلاء, 控え, サブ, ベンチ, リザーブ, 교체, 교체 명단, 후보, 벤치, 替补, 替补席, 替補, cadangan,
    pemain cadangan, dự bị, ตัวสำรอง, สำรอง`,
  staff: `coach, head coach, manager, staff, referee, teknik direktör, hakem, entrenador, dt,
    árbitro, treinador, técnico, trainer, schiedsrichter, entraîneur, allenatore, trener, tränare,
    тренер, главный тренер, προπονητής, المدرب, مدرب, 監督, 감독, 主教练, 教练, pelatih, hlv,
    huấn luyện viên, โค้ช, ผู้ฝึกสอน`,
  absentees: `out, absent, unavailable, not available, missing, suspended, eksikler, cezalılar,
    bajas, ausentes, desfalques, ausfälle, absents, indisponibili, squalificati, afwezig,
    nieobecni, frånvarande, отсутствуют, відсутні, απόντες, الغيابات, 欠場, 欠席, 결장, 缺席, absen,
    vắng mặt`,
} as const;

export const POSITION_TERMS: Readonly<Record<Position, string>> = {
  GK: `gk, goalkeeper, goalkeepers, keeper, keepers, goalie, goal, kaleci, kaleciler, kale, portero,
    porteros, arquero, arqueros, por, goleiro, goleiros, guarda redes, gr, tor, torwart, torhüter,
    tw, gardien, gardiens, portiere, portieri, doelman, doelmannen, bramkarz, bramkarze, målvakt,
    målvakter, mv, вратарь, вратари, вр, воротар, воротарі, τερματοφύλακας, τερματοφύλακες, حارس,
    حارس مرمى, حارس المرمى, حراس المرمى, حراسة المرمى, ゴールキーパー, 골키퍼, 门将, 守门员, kiper,
    penjaga gawang, thủ môn, ผู้รักษาประตู`,
  DF: `df, def, defender, defenders, defence, defense, defans, savunma, defensa, defensas, defensores,
    defesa, defesas, zagueiro, zagueiros, laterais, abwehr, verteidiger, défenseur, défenseurs,
    difesa, difensore, difensori, verdediger, verdedigers, verdediging, obrońca, obrońcy, obrona,
    försvar, försvarare, backar, защитник, защитники, защита, захисник, захисники, захист,
    αμυντικός, αμυντικοί, άμυνα, مدافع, الدفاع, المدافعون, خط الدفاع, ディフェンダー, 수비수, 수비, 后卫, bek,
    belakang, hậu vệ, กองหลัง`,
  MF: `mf, mid, midfield, midfielder, midfielders, orta saha, orta sahalar, centrocampista,
    centrocampistas, mediocampista, mediocampistas, medios, médio, meia, meias, meio campo,
    mittelfeld, milieu, milieux, centrocampo, centrocampisti, middenveld, middenvelder,
    middenvelders, pomocnik, pomocnicy, pomoc, mittfält, mittfältare, полузащитник, полузащитники,
    полузащита, півзахисник, півзахисники, півзахист, μέσος, μέσοι, وسط, الوسط, خط الوسط, لاعب وسط,
    ミッドフィールダー, 미드필더, 中场, gelandang, tengah, tiền vệ, กองกลาง`,
  FW: `fw, fwd, att, forward, forwards, attack, attacker, attackers, striker, strikers, wingers,
    forvet, forvetler, hücum, delantero, delanteros, atacante, atacantes, avançado, avançados,
    ataque, sturm, stürmer, angriff, attaquant, attaquants, attaque, attacco, attaccante,
    attaccanti, aanval, aanvaller, aanvallers, napastnik, napastnicy, atak, anfall, anfallare,
    нападающий, нападающие, нападение, нападник, нападники, напад, επιθετικός, επιθετικοί, επίθεση,
    مهاجم, الهجوم, المهاجمون, خط الهجوم, フォワード, 공격수, 공격, 前锋, penyerang, depan, tiền đạo, กองหน้า`,
};

/** Beside a name these count only in capitals, because Del and Ata are also names. */
export const POSITION_CODES: Readonly<Record<Position, string>> = {
  GK: 'gol, gl, br, kl, gb, pt, врт, tm',
  DF: 'abw, dif, dfc, zag, obr, ver, stp, защ, зах, hv',
  MF: 'med, mil, cen, mei, vol, pom, os, пзщ, пзх, tv',
  FW: 'del, ata, ang, aan, nap, fv, нап',
};

/** These mark a position only in brackets or in a table's column. In brackets, K is a captain. */
export const POSITION_INITIALS: Readonly<Record<Position, string>> = {
  GK: 'g, k, p, в',
  DF: 'd',
  MF: 'm',
  FW: 'a, f, n',
};

/** English only: the other languages' codes conflict with each other and with initials. */
export const ROLE_TERMS: Readonly<Record<RoleLabel, string>> = {
  GK: 'gk',
  LB: 'lb, lsb, left back',
  CB: 'cb, lcb, rcb, centre back, center back, centre backs, centre half',
  RB: 'rb, rsb, right back',
  LWB: 'lwb, left wing back',
  RWB: 'rwb, right wing back',
  DM: 'dm, cdm, dmf, defensive midfield, defensive midfielder',
  CM: 'cm, lcm, rcm, cmf, central midfield, central midfielder, centre mid',
  AM: 'am, cam, amf, omf, attacking midfield, attacking midfielder',
  LM: 'lm, left midfield, left mid',
  RM: 'rm, right midfield, right mid',
  LW: 'lw, lwg, left wing, left winger',
  RW: 'rw, rwg, right wing, right winger',
  SS: 'ss, second striker',
  ST: 'st, cf, centre forward, center forward',
};

export const CAPTAIN_TERMS = `capt, cap, cpt, captain, skipper, kaptan, capitán, capitão, kapitän,
  capitaine, capitano, aanvoerder, kapitan, kapten, капитан, капітан, αρχηγός, القائد, قائد, كابتن,
  キャプテン, 主将, 주장, 队长, đội trưởng, กัปตัน`;

/** These mark a captain only in brackets. Elsewhere they are the initial of a name. */
export const CAPTAIN_INITIALS = 'c, k, к, с, ك';

export const COLUMN_TERMS = {
  name: `name, player, players, full name, player name, ad, adı, isim, ad soyad, adı soyadı, oyuncu,
    futbolcu, nombre, jugador, nome, jogador, spieler, nom, joueur, giocatore, naam, speler,
    imię i nazwisko, zawodnik, namn, spelare, имя, игрок, фио, ім'я, гравець, όνομα, παίκτης, الاسم,
    اللاعب, 名前, 氏名, 選手, 選手名, 이름, 선수, 姓名, 球员, nama, pemain, tên, họ tên, họ và tên, cầu thủ, ชื่อ,
    ผู้เล่น, first name, given name, forename, vorname, prénom, voornaam, imię, förnamn`,
  familyName: `surname, last name, family name, soyad, soyadı, apellido, apellidos, sobrenome,
    apelido, nachname, cognome, achternaam, nazwisko, efternamn, фамилия, прізвище, επώνυμο`,
  kitNumber: `no, nr, num, n, number, shirt, shirt number, shirt no, squad number, kit, numara, forma,
    forma no, número, dorsal, camisa, nummer, rückennummer, maglia, rugnummer, numer, номер,
    αριθμός, الرقم, رقم, 背番号, 番号, 번호, 등번호, 号码, nomor, số, số áo, เบอร์, หมายเลข`,
  birthDate: `born, dob, d o b, birth date, birthdate, birthday, date of birth, date of birth age,
    doğum, doğum tarihi, nacimiento, fecha de nacimiento, nascimento, data de nascimento, geboren,
    geburtsdatum, naissance, date de naissance, né le, nato, data di nascita, geboortedatum,
    data urodzenia, född, födelsedatum, дата рождения, дата народження, ημερομηνία γέννησης,
    تاريخ الميلاد, 生年月日, 생년월일, 出生日期, tanggal lahir, ngày sinh, วันเกิด`,
  position: `p, pos, position, role, mevki, pozisyon, posición, posição, poste, ruolo, positie, pozycja,
    позиция, амплуа, позиція, θέση, المركز, ポジション, 포지션, 位置, posisi, vị trí, ตำแหน่ง`,
  nation: `nat, nation, nationality, country, uyruk, ülke, nacionalidad, país, nacionalidade,
    nationalität, land, nationalité, pays, nazionalità, nationaliteit, narodowość, kraj,
    nationalitet, гражданство, страна, громадянство, країна, εθνικότητα, الجنسية, 国籍, 국적, negara,
    kebangsaan, quốc tịch, สัญชาติ`,
} as const;

/** Joins the last two names of a list. */
export const CONJUNCTIONS = 'and ve y e und et en i och и і та και dan và และ'.split(' ');

/** Names whose first letter is not the Arabic conjunction و, which attaches to the next word. */
export const NAMES_STARTING_WITH_WAW =
  `وليد وسام وسيم وعد وناس وائل وحيد وديع ودود وجدي وجيه وجدان وهبي
  وهبة وهيب وهاب وهب ورد وردة وضاح وفاء وفيق وقاص ولد ولي وئام وداد وصفي وزير وصال وزان ونيس
  ورقة وست وستون وسلي ولسون وليام وليامز وليم وليان ويا وياه والكر والكوت والاس والتر والش`.split(
    /\s+/,
  );

/** Greetings, thanks and farewells. None is a common name. */
export const CHAT_TERMS = `cheers, thanks, thank you, thx, hello, hey, hi all, hi everyone, hi lads,
  good luck, good morning, see you, see you there, regards, best regards, bye, sorry, please, lol,
  come on, let's go, teşekkürler, merhaba, başarılar, gracias, hola, saludos, vamos, obrigado,
  obrigada, valeu, abraços, danke, hallo, viel glück, merci, bonjour, salut, grazie, ciao, bedankt,
  groetjes, dzięki, cześć, powodzenia, tack, hej, lycka till, спасибо, привет, удачи, дякую, привіт,
  ευχαριστώ, καλημέρα, شكرا, مرحبا, بالتوفيق, السلام عليكم, ありがとう, よろしく, よろしくお願いします,
  감사합니다, 안녕하세요, 화이팅, 谢谢, 大家好, 加油, terima kasih, makasih, cảm ơn, xin chào, ขอบคุณ, สวัสดี`;

/** Marks a line as the title of a match. */
export const VERSUS_TERMS = 'vs, versus, gegen, contra, против, проти, ضد';

/** The prefixes of each month's names, from January. */
export const MONTH_PREFIXES: readonly string[] = [
  'jan, oca, ene, gen, sty, янв, січ, ιαν, يناير',
  'feb, şub, fev, lut, фев, лют, φεβ, فبراير',
  'mar, maa, mrt, мар, бер, μαρ, مارس',
  'apr, nis, abr, avr, kwi, апр, кві, απρ, أبريل',
  'may, mai, mag, mei, maj, мая, май, тра, μαΐ, مايو',
  'jun, haz, juin, giu, cze, июн, чер, ιουν, يونيو',
  'jul, tem, juil, lug, lip, июл, лип, ιουλ, يوليو',
  'aug, ağu, ago, aoû, sie, авг, сер, αυγ, أغسطس',
  'sep, eyl, set, wrz, сен, вер, σεπ, سبتمبر',
  'oct, eki, out, okt, ott, paź, окт, жов, οκτ, أكتوبر',
  'nov, kas, lis, ноя, лис, νοε, نوفمبر',
  'dec, ara, dic, dez, des, gru, дек, гру, δεκ, ديسمبر',
];
