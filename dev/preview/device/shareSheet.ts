import {create} from 'zustand';

import type {ShareSheet} from '../../../services/device/files';
import {readBlob} from './files';

type SharedFile = {name: string; url: string};

export const useSharedFiles = create<{sharedFiles: SharedFile[]}>(() => ({
  sharedFiles: [],
}));

/** Downloads each file and lists it in the control panel. */
export const shareSheet: ShareSheet = {
  async shareFiles(files) {
    for (const file of files) {
      const url = URL.createObjectURL(await readBlob(file));
      useSharedFiles.setState(({sharedFiles}) => ({
        sharedFiles: [{name: file.name, url}, ...sharedFiles],
      }));
      const link = document.createElement('a');
      link.href = url;
      link.download = file.name;
      link.click();
    }
  },
};
