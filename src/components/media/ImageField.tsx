import { useQueuedImage, useRecordImage, type ImageTarget } from '../../offline/uploads/hooks';
import type { FieldProps } from '../ui/Field';
import ImageInput from './ImageInput';

type Props = Omit<FieldProps, 'error'> &
  Omit<ImageTarget, 'title'> & {
    /** The image that the server holds for the record. */
    mediaId: string | null;
  };

/** Saves each choice at once through the upload queue, apart from any form around it. */
export default function ImageField({
  purpose,
  recordId,
  mediaId,
  buildSaveRequest,
  editRoute,
  ...fieldProps
}: Props) {
  const queueImage = useQueuedImage();
  const { source, isUploadPending, refusalMessage } = useRecordImage(purpose, recordId, mediaId);
  const target = { purpose, recordId, buildSaveRequest, editRoute, title: fieldProps.label };

  return (
    <ImageInput
      {...fieldProps}
      purpose={purpose}
      source={source}
      isUploadPending={isUploadPending}
      error={refusalMessage}
      onChange={(file) => queueImage(file, target)}
    />
  );
}
