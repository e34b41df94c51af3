import {useState} from 'react';

export const useSelection = () => {
  const [selectedIds, setSelectedIds] = useState([]);
  return {
    selectedIds,
    setSelectedIds,
    toggleId: id =>
      setSelectedIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id])),
  };
};
