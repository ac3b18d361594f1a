import analysis from './analysis.json';
import auth from './auth.json';
import common from './common.json';
import community from './community.json';
import currencies from './currencies.json';
import errors from './errors.json';
import glossary from './glossary.json';
import goal from './goal.json';
import goReal from './goReal.json';
import inbox from './inbox.json';
import introduction from './introduction.json';
import legal from './legal.json';
import news from './news.json';
import profile from './profile.json';
import rankings from './rankings.json';
import relationships from './relationships.json';
import result from './result.json';
import school from './school.json';
import settings from './settings.json';
import time from './time.json';
import trading from './trading.json';

export const ja = {
  analysis,
  auth,
  common,
  community,
  currencies,
  errors,
  glossary,
  goal,
  goReal,
  inbox,
  introduction,
  legal,
  news,
  profile,
  rankings,
  relationships,
  result,
  school,
  settings,
  time,
  trading,
};
