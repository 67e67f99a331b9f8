import type { Scenario } from './scenario';

export const CAPTURE_SCENARIOS: Scenario[] = [
  {
    name: 'capture',
    async reachState({ pressButton, findText, t }) {
      await pressButton(t('plotList.quickCapture'));
      await pressButton(t('photos.takeAnother'));
      await findText(t('photos.count', { count: 2 })).waitFor();
      await findText(t('capture.locationFound')).waitFor();
    },
  },
  {
    name: 'capture-searching',
    parameters: 'location=slow',
    reachState: ({ pressButton, t }) => pressButton(t('plotList.quickCapture')),
  },
  {
    name: 'capture-permissions-denied',
    parameters: 'location=denied&camera=denied',
    reachState: ({ pressButton, t }) => pressButton(t('plotList.quickCapture')),
  },
  {
    name: 'capture-storage-full',
    parameters: 'storage=full&location=approximate',
    async reachState({ pressButton, findText, t }) {
      await pressButton(t('plotList.quickCapture'));
      await findText(t('capture.locationApproximate')).waitFor();
    },
  },
  {
    name: 'capture-nearby-plot',
    async reachState({ pressButton, phone, t }) {
      await pressButton(t('plotList.quickCapture'));
      await pressButton(t('photos.takeAnother'));
      await pressButton(t('actions.save'));
      await pressButton(t('actions.back'));
      await pressButton(t('plotList.quickCapture'));
      await phone.getByRole('checkbox', { name: t('plot.untitled') }).click();
    },
  },
  {
    name: 'capture-discard-dialog',
    async reachState({ pressButton, t }) {
      await pressButton(t('plotList.quickCapture'));
      await pressButton(t('rating.stars', { count: 4 }));
      await pressButton(t('actions.close'));
    },
  },
  {
    name: 'capture-saved-without-location',
    parameters: 'location=denied',
    async reachState({ pressButton, findText, t }) {
      await pressButton(t('plotList.quickCapture'));
      await findText(t('photos.count', { count: 1 })).waitFor();
      await pressButton(t('actions.save'));
      await findText(t('plot.addDetails')).waitFor();
    },
  },
];
