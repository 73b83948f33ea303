import common from './en/common.json';
import formats from './en/formats.json';
import fields from './en/fields.json';
import edit from './en/edit.json';
import templates from './en/templates.json';
import importing from './en/importing.json';
import storage from './en/storage.json';
import ui from './en/ui.json';
import library from './en/library.json';
import settings from './en/settings.json';
import exporting from './en/exporting.json';
import chart from './en/chart.json';
import editor from './en/editor.json';
import overview from './en/overview.json';
import task from './en/task.json';
import project from './en/project.json';
import annotation from './en/annotation.json';
import style from './en/style.json';
import resources from './en/resources.json';

export const en = {
  common,
  formats,
  fields,
  edit,
  templates,
  importing,
  storage,
  ui,
  library,
  settings,
  exporting,
  chart,
  editor,
  overview,
  task,
  project,
  annotation,
  style,
  resources,
};
