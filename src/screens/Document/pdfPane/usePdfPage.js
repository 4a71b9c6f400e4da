import { useEffect, useState } from 'react';

/**
 * Returns { pageNumber, size } of the page that was last read: null at first, and
 * the previous page until `pageNumber` is ready. `size` is null for a damaged page.
 */
export function usePdfPage(reader, pageNumber) {
  const [page, setPage] = useState(null);

  useEffect(() => {
    let isCancelled = false;
    function showPage(size) {
      if (!isCancelled) {
        setPage({ pageNumber, size });
      }
    }
    reader.getPageSize(pageNumber).then(showPage, () => showPage(null));
    return () => {
      isCancelled = true;
    };
  }, [pageNumber, reader]);

  return page;
}
