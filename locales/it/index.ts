import account from './account.json';
import barPlan from './barPlan.json';
import calculation from './calculation.json';
import catalog from './catalog.json';
import common from './common.json';
import cuttingList from './cuttingList.json';
import documents from './documents.json';
import drawing from './drawing.json';
import media from './media.json';
import opening from './opening.json';
import production from './production.json';
import projects from './projects.json';
import settings from './settings.json';
import survey from './survey.json';
import sync from './sync.json';
import team from './team.json';

export const it = {
  account,
  barPlan,
  calculation,
  catalog,
  common,
  cuttingList,
  documents,
  drawing,
  media,
  opening,
  production,
  projects,
  settings,
  survey,
  sync,
  team,
};
