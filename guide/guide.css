/* A page has a phone's proportions, so its text is readable without zooming. */
@page {
  size: 416px 800px;
  margin: 0;
}

:root {
  --text: #111827;
  --secondary-text: #4b5563;
  --primary: #2563eb;
  --link: #1d4ed8;
  --tint: #eff6ff;
  --strong-tint: #dbeafe;
  --border: #e5e7eb;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  color: var(--text);
  font: 13.5px/19px Inter;
  text-wrap: pretty;
  counter-reset: page-number;
}

b,
h3 {
  font-size: inherit;
  font-weight: 600;
}

h2 {
  font-size: 26px;
  line-height: 32px;
  font-weight: 800;
  letter-spacing: -0.6px;
}

section {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 416px;
  height: 800px;
  padding: 28px 22px 44px;
  overflow: hidden;
  break-after: page;
  counter-increment: page-number;
}

section:not(.cover)::after {
  content: 'Revoir · ' counter(page-number);
  position: absolute;
  right: 22px;
  bottom: 14px;
  color: var(--secondary-text);
  font-size: 10px;
}

.cover {
  align-items: center;
  gap: 8px;
  padding-top: 150px;
  color: white;
  background: linear-gradient(#1d4ed8, #3b82f6);
}

.cover::before {
  content: '';
  position: absolute;
  top: 470px;
  width: 560px;
  height: 560px;
  border-radius: 50%;
  background: rgb(255 255 255 / 8%);
  outline: 70px solid rgb(255 255 255 / 4%);
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 36px;
  font-size: 52px;
  font-weight: 800;
  letter-spacing: -1.5px;

  svg {
    width: 68px;
  }
}

h1 {
  font-size: 28px;
  line-height: 34px;
  font-weight: 600;
  letter-spacing: -0.5px;
}

.tagline {
  font-size: 17px;
}

.luggage {
  position: absolute;
  bottom: 48px;
  display: flex;
  align-items: end;

  svg:nth-child(1) {
    width: 150px;
    margin: 0 -62px 5px 0;
    color: #f0802b;
  }
  svg:nth-child(2) {
    width: 220px;
    color: #f2b71f;
  }
  svg:nth-child(3) {
    width: 140px;
    margin: 0 0 6px -56px;
    color: #f8fafc;
  }
}

.overview {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 10px;
  margin-bottom: 8px;
  text-align: center;

  svg {
    height: 88px;
    width: 100%;
    margin-bottom: 4px;
    padding: 10px;
    border-radius: 16px;
    background: var(--tint);
    color: #3577e8;
  }
  div:nth-child(2) svg {
    color: #f0802b;
  }
  p {
    color: var(--secondary-text);
    font-size: 12px;
    line-height: 16px;
  }
}

/* The first chapter follows the cover and this page, and each chapter is one page. */
nav {
  margin-top: -10px;
  counter-reset: target-page 2;

  a {
    display: flex;
    justify-content: space-between;
    padding: 6px 0;
    border-bottom: 1px solid var(--border);
    color: inherit;
    text-decoration: none;
    counter-increment: target-page;
  }
  a::after {
    content: counter(target-page);
    color: var(--link);
    font-weight: 600;
  }
}

header p {
  margin-top: 4px;
  color: var(--secondary-text);
}

/* The figure takes the height that the text leaves. */
figure {
  display: flex;
  flex: 1 0 290px;
  justify-content: center;
  gap: 14px;
  min-height: 0;
  padding: 14px;
  border-radius: 20px;
  background: var(--strong-tint);
}

img {
  height: 100%;
  max-height: 440px;
  align-self: center;
  aspect-ratio: 390 / 844;
  border: 3px solid var(--text);
  border-radius: 24px;
  object-fit: cover;
  object-position: top;
}

.wide-figure img {
  max-height: 356px;
}

ol {
  display: grid;
  gap: 9px;
  list-style: none;
  counter-reset: step;
}

li {
  position: relative;
  padding-left: 32px;
  counter-increment: step;
}

li::before {
  content: counter(step);
  position: absolute;
  top: -1px;
  left: 0;
  width: 22px;
  border-radius: 50%;
  color: white;
  background: var(--primary);
  font-size: 12px;
  line-height: 22px;
  font-weight: 600;
  text-align: center;
}

aside {
  padding: 10px 14px;
  border-radius: 14px;
  color: #854d0e;
  background: #fef3c7;
  font-size: 12.5px;
  line-height: 17px;
}

article {
  padding-top: 9px;
  border-top: 1px solid var(--border);

  p {
    color: var(--secondary-text);
  }
}

#limits {
  gap: 9px;
  font-size: 13px;
  line-height: 18px;
}
