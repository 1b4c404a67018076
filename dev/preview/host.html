<main id="phone">
  <iframe title="Phone" name="phone"></iframe>
  <div class="status-bar" aria-hidden="true">
    <span>9:41</span>
    <svg width="56" height="12" viewBox="0 0 56 12" fill="currentColor">
      <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z" />
      <rect x="28" width="24" height="12" rx="3.5" />
      <path d="M53.5 4h1.5v4h-1.5z" />
    </svg>
  </div>
  <div class="home-indicator"></div>
</main>
<aside id="control-panel" aria-label="Control panel"></aside>
