// Who the app is and is not, what it does with location, and whose data it uses.

import type { ReactElement } from 'react';
import AppText from '../components/AppText';
import Page from '../components/Page';
import PageHeader from '../components/PageHeader';
import Section from '../components/Section';
import { INDEPENDENCE } from '../config/wording';

const SECTIONS = {
  Independence: [
    INDEPENDENCE,
    'Alerts are estimates from your phone’s sensors and the timetable. A diversion or a long delay can make one early or late.',
  ],
  Privacy: [
    'Your location is used only on this phone. It is never stored or uploaded, and it is not read while the phone lies still.',
    'There is no account, no advertising ID, no ads and no server. The app keeps only your saved stations and settings.',
    'On iPhone, the location indicator stays on during a watch or a ride, even while no position is read. That is what keeps the alarm running with the screen off.',
  ],
  Credits: [
    'Timetable data belongs to the agencies: the MTA, the Port Authority of New York and New Jersey (PATH), the Chicago Transit Authority, MassDOT and the MBTA, BART, LA Metro, SEPTA and PATCO. It ships with the app and may be out of date.',
    'The typeface is Inter, by the Inter Project Authors, under the SIL Open Font License 1.1.',
  ],
};

export default function AboutScreen(): ReactElement {
  return (
    <Page header={<PageHeader title="About" />}>
      {Object.entries(SECTIONS).map(([title, paragraphs]) => (
        <Section key={title} title={title}>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Section>
      ))}
    </Page>
  );
}
