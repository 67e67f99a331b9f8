import type { Scenario } from './scenario';
import type { AppDriver } from '../support/createAppDriver';

const PLACE_LINK = 'https://www.google.com/maps/place/Doi+Saket/@18.8701,99.1365,17z';
const AGENT_MESSAGE = `ขายที่ดินดอยสะเก็ด 1 ไร่ 50 ตร.ว. ราคา 990,000 บาท ${PLACE_LINK}`;
const MAP_SHORT_LINK = 'https://maps.app.goo.gl/SampleLink2';
const GENERAL_SHORT_LINK = 'https://bit.ly/sample-plot';

export async function pasteText({ pressButton, enterText, t }: AppDriver, text: string) {
  await pressButton(t('plotList.pasteLink'));
  await enterText(t('pasteLink.field'), text);
}

function createPasteScenario(name: string, text: string, parameters?: string): Scenario {
  return { name, parameters, reachState: (app) => pasteText(app, text) };
}

function createDraftScenario(name: string, text: string, parameters?: string): Scenario {
  return {
    name,
    parameters,
    async reachState(app) {
      await pasteText(app, text);
      await app.pressButton(app.t('actions.save'));
      await app.findText(app.t('links.open')).scrollIntoViewIfNeeded();
    },
  };
}

export const LINK_SCENARIOS: Scenario[] = [
  createPasteScenario('link-empty', ''),
  createPasteScenario('link-preview', AGENT_MESSAGE),
  createPasteScenario('link-nearby-plot', `2 rai, price 1.5M ${PLACE_LINK}`, 'seed=sample'),
  createPasteScenario('link-several', `${AGENT_MESSAGE}\n${MAP_SHORT_LINK}`),
  createPasteScenario('link-offline', MAP_SHORT_LINK, 'network=offline'),
  createPasteScenario('link-needs-consent', GENERAL_SHORT_LINK),
  createPasteScenario('link-unparseable', 'https://www.google.com/maps/place/Wat+Pa+Daet'),
  createPasteScenario('link-too-long', `${AGENT_MESSAGE}\n`.repeat(200)),
  {
    name: 'link-resolving',
    async reachState(app) {
      await pasteText(app, 'https://maps.app.goo.gl/');
      // The fake resolver answers at once, so the state lasts only while typing defers the request.
      const field = app.findControl('textbox', app.t('pasteLink.field'));
      await field.pressSequentially('Sample');
      field.pressSequentially('LinkTypedSlowly', { delay: 700 }).catch(() => {});
    },
  },
  createDraftScenario('link-draft', AGENT_MESSAGE),
  createDraftScenario('link-draft-offline', MAP_SHORT_LINK, 'network=offline'),
  createDraftScenario('link-draft-needs-consent', GENERAL_SHORT_LINK),
  {
    name: 'link-draft-needs-pin',
    parameters: 'seed=sample',
    async reachState({ openPlot, findText, t }) {
      await openPlot('Corner plot near the temple');
      await findText(t('links.open')).scrollIntoViewIfNeeded();
    },
  },
];
