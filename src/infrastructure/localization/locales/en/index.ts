import about from './about';
import attachments from './attachments';
import buildingParts from './buildingParts';
import capture from './capture';
import common from './common';
import companies from './companies';
import duplicates from './duplicates';
import entries from './entries';
import entryForm from './entryForm';
import exportTexts from './export';
import homes from './homes';
import importTexts from './import';
import more from './more';
import navigation from './navigation';
import overview from './overview';
import payers from './payers';
import projects from './projects';
import rooms from './rooms';
import sale from './sale';
import sharing from './sharing';
import sync from './sync';

export default {
  common,
  navigation,
  homes,
  overview,
  entries,
  entryForm,
  duplicates,
  capture,
  attachments,
  buildingParts,
  rooms,
  companies,
  projects,
  payers,
  more,
  sale,
  import: importTexts,
  export: exportTexts,
  sync,
  sharing,
  about,
};
