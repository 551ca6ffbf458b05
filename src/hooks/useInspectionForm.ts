import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { computeOffer } from '../../server/src/input-rules/inspection';
import { usePhotoUploads } from '../components/photos/usePhotoUploads';
import { applyFieldErrors } from '../services/api/applyFieldErrors';
import {
  useSubmitInspectionMutation,
  type AppraiserJobDetail,
  type ManualOfferLine,
} from '../services/api/generated';
import {
  draftSaved,
  type InspectionDraft,
} from '../store/inspectionDraftsSlice';
import { useApplySavedJob, useInspectionDraft } from './useAppraiserJobs';
import { useMileageCorrection } from './useMileageCorrection';
import { useAppDispatch } from './useStore';

/** Returns an empty draft, or the submitted inspection as a draft. */
function createDraft({ inspection }: AppraiserJobDetail): InspectionDraft {
  if (inspection === null) {
    return { mileage: '', notes: '', lines: [], photos: [] };
  }
  const { findings, offer } = inspection;
  return {
    mileage: String(findings.mileageKm),
    notes: findings.notes,
    lines: offer.lines.filter(
      (line): line is ManualOfferLine => line.reason !== 'mileage',
    ),
    photos: findings.photos.map(({ id, url, thumbnailUrl }) => ({
      key: id,
      uri: url,
      photoId: id,
      thumbnailUrl,
    })),
  };
}

/** The state of the Inspection Form, which is persisted as a draft from the first edit until submission. */
export function useInspectionForm(
  job: AppraiserJobDetail,
  onSubmitted: () => void,
) {
  const dispatch = useAppDispatch();
  const applySavedJob = useApplySavedJob();
  const storedDraft = useInspectionDraft(job.id);
  const [initialDraft] = useState(() => storedDraft ?? createDraft(job));
  const form = useForm({
    defaultValues: { mileage: initialDraft.mileage, notes: initialDraft.notes },
  });
  const { control } = form;
  const [mileage, notes] = useWatch({ control, name: ['mileage', 'notes'] });
  const [lines, setLines] = useState(initialDraft.lines);
  const uploads = usePhotoUploads(initialDraft.photos);
  const { photos } = uploads;
  const correction = useMileageCorrection(job, mileage);
  const [submitInspection, submission] = useSubmitInspectionMutation();

  const hasDraft =
    storedDraft !== undefined ||
    mileage !== initialDraft.mileage ||
    notes !== initialDraft.notes ||
    lines !== initialDraft.lines ||
    photos !== initialDraft.photos;
  const shouldSaveDraft = hasDraft && !submission.isSuccess;
  useEffect(() => {
    if (shouldSaveDraft) {
      const draft = { mileage, notes, lines, photos };
      dispatch(draftSaved({ jobId: job.id, draft }));
    }
  }, [dispatch, job.id, shouldSaveDraft, mileage, notes, lines, photos]);

  const submitForm = form.handleSubmit(async values => {
    if (!uploads.isComplete) {
      return;
    }
    const { data, error } = await submitInspection({
      id: job.id,
      body: { ...values, lines, photoIds: uploads.photoIds },
    });
    if (data) {
      applySavedJob(data);
      onSubmitted();
    } else if (applyFieldErrors(form, error)) {
      submission.reset();
    }
  });

  return {
    control,
    lines,
    setLines,
    uploads,
    correction,
    hasDraft,
    totalKrw: computeOffer(job.estimate.baseKrw, [correction, ...lines]),
    isBlockedByUploads: form.formState.isSubmitted && !uploads.isComplete,
    isSubmitting: submission.isLoading,
    error: submission.error,
    submitForm,
  };
}

export type InspectionFormState = ReturnType<typeof useInspectionForm>;
