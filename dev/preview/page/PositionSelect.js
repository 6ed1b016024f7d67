import { useEffect, useState } from 'react';
import places from '../../demo/places.json';
import { setSimulatedPosition } from '../services/location';

const PositionSelect = () => {
  const [placeName, setPlaceName] = useState(places[0].name);

  useEffect(() => {
    const place = places.find(({ name }) => name === placeName);
    setSimulatedPosition(place?.point ?? null);
  }, [placeName]);

  return (
    <section>
      <h2 id="position-title">Simulated position</h2>
      <select
        aria-labelledby="position-title"
        value={placeName}
        onChange={event => setPlaceName(event.target.value)}
      >
        {places.map(({ name }) => (
          <option key={name}>{name}</option>
        ))}
        <option value="">This browser’s position</option>
      </select>
      <p className="hint">What the app gets when it asks for your location.</p>
    </section>
  );
};

export default PositionSelect;
