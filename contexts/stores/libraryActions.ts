import isDeepEqual from 'fast-deep-equal';
import type { TFunction } from 'i18next';

import { copyProjectDocument, createProjectDocument } from '@/core/storage/projectDocument';
import { readPreviousProjectDocument } from '@/core/storage/projectStorage';
import type { ImportedProject, ReadResult } from '@/types/library.types';
import type { OverlayActions } from '@/types/overlay.types';
import type { Project, ProjectDocument, StoredViewState, Timestamp } from '@/types/project.types';
import type { Services } from '@/types/services.types';

import type { LibraryStore } from './libraryStore';

/** Each action reports its own failure in a toast. A returned string is a new project's id. */
export interface LibraryActions {
  readonly addProject: (project: Project, viewState?: StoredViewState) => string;
  readonly duplicateProject: (projectId: string) => string | null;
  /** Moves the project to Recently deleted. */
  readonly deleteProject: (projectId: string) => void;
  /** Moves the project out of Recently deleted. */
  readonly restoreProject: (projectId: string) => void;
  /** Deletes the files permanently, whether or not they are readable. */
  readonly purgeProject: (projectId: string) => void;
  /** Copies the previous revision of an unreadable project, whose files stay as they are. */
  readonly recoverProject: (projectId: string) => string | null;
  /** Never overwrites a project. */
  readonly importDocument: (document: ProjectDocument) => ImportedProject;
}

interface LibraryActionDependencies {
  readonly library: LibraryStore;
  readonly services: Pick<Services, 'fileStorage' | 'clock' | 'createId'>;
  readonly showToast: OverlayActions['showToast'];
  readonly t: TFunction;
}

type CopyTitleKey = 'storage.copyTitle' | 'storage.restoredTitle';

export function createLibraryActions({
  library,
  services: { fileStorage, clock, createId },
  showToast,
  t,
}: LibraryActionDependencies): LibraryActions {
  function unwrapDocument(result: ReadResult<ProjectDocument>): ProjectDocument | null {
    if (result.ok) return result.value;
    showToast({ message: t('storage.openFailed') });
    return null;
  }

  function saveCopy(document: ProjectDocument, titleKey: CopyTitleKey): string {
    const id = createId();
    const formatTitle = (title: string): string => t(titleKey, { title });
    library.saveDocument(
      copyProjectDocument(document, { id, now: clock.getTimestamp(), formatTitle }),
    );
    return id;
  }

  function setDeletedAt(projectId: string, deletedAt: Timestamp | null): void {
    const document = unwrapDocument(library.readDocument(projectId));
    if (document) library.saveDocument({ ...document, deletedAt });
  }

  function importDocument(document: ProjectDocument): ImportedProject {
    const projectId = document.project.id;
    if (library.isIdAvailable(projectId)) {
      library.saveDocument({ ...document, deletedAt: null });
      return { projectId, outcome: 'added' };
    }
    const existing = library.readDocument(projectId);
    if (!existing.ok || !isDeepEqual(existing.value.project, document.project)) {
      return { projectId: saveCopy(document, 'storage.restoredTitle'), outcome: 'copied' };
    }
    if (existing.value.deletedAt === null) return { projectId, outcome: 'unchanged' };
    setDeletedAt(projectId, null);
    return { projectId, outcome: 'added' };
  }

  return {
    addProject: (project, viewState) => {
      library.saveDocument(createProjectDocument(project, clock.getTimestamp(), viewState));
      return project.id;
    },
    duplicateProject: (projectId) => {
      const document = unwrapDocument(library.readDocument(projectId));
      return document && saveCopy(document, 'storage.copyTitle');
    },
    deleteProject: (projectId) => setDeletedAt(projectId, clock.getTimestamp()),
    restoreProject: (projectId) => setDeletedAt(projectId, null),
    purgeProject: (projectId) => {
      if (!library.purgeProject(projectId)) showToast({ message: t('storage.deleteFailed') });
    },
    recoverProject: (projectId) => {
      const document = unwrapDocument(readPreviousProjectDocument(fileStorage, projectId));
      return document && saveCopy(document, 'storage.restoredTitle');
    },
    importDocument,
  };
}
