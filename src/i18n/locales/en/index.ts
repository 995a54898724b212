import auth from './auth.json';
import business from './business.json';
import chat from './chat.json';
import circles from './circles.json';
import common from './common.json';
import compose from './compose.json';
import explore from './explore.json';
import location from './location.json';
import map from './map.json';
import moderation from './moderation.json';
import nearby from './nearby.json';
import notifications from './notifications.json';
import posts from './posts.json';
import settings from './settings.json';

export const englishResources = {
  common,
  auth,
  business,
  chat,
  circles,
  compose,
  explore,
  location,
  map,
  moderation,
  nearby,
  notifications,
  posts,
  settings,
};
