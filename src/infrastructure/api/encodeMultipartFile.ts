interface MultipartBody {
  contentType: string;
  bytes: Uint8Array;
}

/**
 * Encodes `content` as the form part `file`. React Native's `FormData` takes no bytes, because its
 * `Blob` cannot be built from them. The boundary is `sha256`, which `content` cannot contain.
 */
export function encodeMultipartFile(sha256: string, content: Uint8Array): MultipartBody {
  const encoder = new TextEncoder();
  const head = encoder.encode(
    `--${sha256}\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n`,
  );
  const tail = encoder.encode(`\r\n--${sha256}--\r\n`);
  const bytes = new Uint8Array(head.length + content.length + tail.length);
  bytes.set(head);
  bytes.set(content, head.length);
  bytes.set(tail, head.length + content.length);
  return { contentType: `multipart/form-data; boundary=${sha256}`, bytes };
}
