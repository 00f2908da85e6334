import type { Store } from '../db';
import { DirectoryCache } from '../directory/directory-cache';
import { ListCache } from './list-cache';
import { SessionFinder } from './session-finder';
import { TemplateCache } from './template-cache';

/** The only source of the time, so that tests and the sample company can move it. */
export type Clock = () => Date;

export interface ServiceOptions {
  store: Store;
  /** Where attachments are kept. */
  filesFolder: string;
  clock?: Clock;
}

/** What use cases work with. There is one set a process, shared by the routes and the command line. */
export interface Services extends Required<ServiceOptions> {
  sessions: SessionFinder;
  directories: DirectoryCache;
  templates: TemplateCache;
  lists: ListCache;
}

export function createServices({ store, filesFolder, clock = () => new Date() }: ServiceOptions): Services {
  return {
    store,
    filesFolder,
    clock,
    sessions: new SessionFinder(store),
    directories: new DirectoryCache(),
    templates: new TemplateCache(),
    lists: new ListCache(),
  };
}
