import Notice from '../../components/ui/Notice';
import SettingsGroup from '../../components/ui/SettingsGroup';
import SettingsRow from '../../components/ui/SettingsRow';
import { momentWords } from '../../components/ui/words';

const count = (number) => number.toLocaleString('en');

/** What the last import found. */
export default function MapContents({ map, basemapSet }) {
  return (
    <>
      <SettingsGroup title="The map in use">
        <SettingsRow
          icon="map-outline"
          label={map.name}
          hint={`Imported ${momentWords(Date.parse(map.importedAt))} · © OpenStreetMap contributors`}
        />
        <SettingsRow
          icon="trail-sign-outline"
          label={`Named streets: ${count(map.streets)}`}
          hint={`Towns and districts: ${count(map.places)}`}
        />
        <SettingsRow
          icon="home-outline"
          label={`Addresses: ${count(map.addresses)}`}
          hint={`Named businesses and buildings: ${count(map.businesses)}`}
        />
        <SettingsRow
          icon={map.roads ? 'navigate-outline' : 'warning-outline'}
          label={map.roads ? 'Road times are on' : 'Road times are off'}
          hint={map.roads ? 'Directions and ETAs follow the roads.' : map.roadsProblem}
        />
      </SettingsGroup>
      {basemapSet && (
        <Notice message="Browsers draw the streets that the server’s BASEMAP setting names. Unset it to draw these." />
      )}
    </>
  );
}
