import type { Action } from '../action';
import type { Page } from '../page';
import { changeGender } from './change-gender';
import { closeReport } from './close-report';
import { consolePage } from './console-page';
import { decideSelfie } from './decide-selfie';
import { findRider } from './find-rider';
import { addSosNote, advanceSos } from './follow-up-sos';
import { getWorkload } from './get-workload';
import { listReports } from './list-reports';
import { listSelfies } from './list-selfies';
import { listSos } from './list-sos';
import { setSuspension } from './set-suspension';

export const consoleActions: Action[] = [
  getWorkload,
  listSelfies,
  decideSelfie,
  listSos,
  advanceSos,
  addSosNote,
  listReports,
  closeReport,
  findRider,
  setSuspension,
  changeGender,
];

export const consolePages: Page[] = [consolePage];
