import axios from 'axios';
import { useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { ImageViewProps } from '@/platform/images';

export function ImageView({
  uri,
  authorization,
  fit,
  onError,
}: ImageViewProps) {
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(onError);

  // An <img> cannot send a header.
  useEffect(() => {
    axios
      .get<Blob>(uri, {
        headers: { Authorization: authorization },
        responseType: 'blob',
      })
      .then(
        response => setObjectUrl(URL.createObjectURL(response.data)),
        () => reportError(),
      );
  }, [uri, authorization]);

  return (
    objectUrl && (
      <Image
        source={{ uri: objectUrl }}
        resizeMode={fit}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
