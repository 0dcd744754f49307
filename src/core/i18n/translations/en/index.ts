import { backup } from './backup';
import { catalog } from './catalog';
import { common } from './common';
import { desktop } from './desktop';
import { exporting } from './exporting';
import { importing } from './importing';
import { location } from './location';
import { map } from './map';
import { photos } from './photos';
import { plots } from './plots';
import { preSampling } from './preSampling';
import { projectFile } from './projectFile';
import { projects } from './projects';
import { report } from './report';
import { results } from './results';
import { settings } from './settings';
import { shell } from './shell';
import { taper } from './taper';
import { terms } from './terms';
import { trees } from './trees';
import { workbook } from './workbook';

export const en = {
  backup,
  catalog,
  common,
  desktop,
  exporting,
  importing,
  location,
  map,
  photos,
  plots,
  preSampling,
  projectFile,
  projects,
  report,
  results,
  settings,
  shell,
  taper,
  terms,
  trees,
  workbook,
};

/** English gives the shape, so a key that another language lacks fails the type check. */
export type Dictionary = typeof en;
