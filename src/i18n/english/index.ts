import common from './common.json';
import app from './app.json';
import squads from './squads.json';
import editor from './editor.json';
import players from './players.json';
import autoFill from './autoFill.json';
import quota from './quota.json';
import badge from './badge.json';
import images from './images.json';
import composer from './composer.json';
import compare from './compare.json';
import settings from './settings.json';
import pro from './pro.json';
import database from './database.json';

export default {
  common,
  app,
  squads,
  editor,
  players,
  autoFill,
  quota,
  badge,
  images,
  composer,
  compare,
  settings,
  pro,
  database,
};
