import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { analyzeRide, useAnalysisJob } from '../../data/analysisJobs';

/** Changes a finished ride's Firm mount setting, which analyses it again. */
export function FirmMountCard({ ride }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const job = useAnalysisJob(ride.id);
  const isRunning = job?.status === 'running';

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('summary.firmMount')}
          subtitle={
            isRunning
              ? t('summary.analysing', { percent: Math.round(job.progress * 100) })
              : t('summary.firmMountHint')
          }
          isOn={ride.firmMount}
          disabled={isRunning}
          onChange={firmMount => dispatch(analyzeRide(ride.id, { firmMount }))}
        />
      </ListGroup>
      {job?.status === 'failed' && <Notice kind="error" message={t('summary.analysisFailed')} />}
    </>
  );
}
