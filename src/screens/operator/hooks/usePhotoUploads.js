import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

import { useUploadPhotoMutation } from '../../../api';

/** A photo is `{key, uri, url, file, error}`; `url` is null until it has uploaded. */
export const usePhotoUploads = initialUrls => {
  const [uploadPhoto] = useUploadPhotoMutation();
  const [photos, setPhotos] = useState(() =>
    initialUrls.map(url => ({ key: nanoid(), uri: url, url })),
  );
  const [progressByKey, setProgressByKey] = useState({});

  const updatePhoto = (key, changes) =>
    setPhotos(current =>
      current.map(photo =>
        photo.key === key ? { ...photo, ...changes } : photo,
      ),
    );

  const startUpload = async ({ key, file }) => {
    const onProgress = progress =>
      setProgressByKey(current => ({ ...current, [key]: progress }));
    onProgress(0);
    updatePhoto(key, { error: undefined });
    const { data, error } = await uploadPhoto({ file, onProgress });
    updatePhoto(key, { url: data?.url ?? null, error });
  };

  const addPhotos = pickedPhotos => {
    const newPhotos = pickedPhotos.map(({ uri, file }) => ({
      key: nanoid(),
      uri,
      file,
      url: null,
    }));
    setPhotos(current => [...current, ...newPhotos]);
    newPhotos.forEach(startUpload);
  };

  const removePhoto = ({ key }) =>
    setPhotos(current => current.filter(photo => photo.key !== key));

  return { photos, progressByKey, addPhotos, startUpload, removePhoto };
};
