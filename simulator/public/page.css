* {
  box-sizing: border-box;
  font: inherit;
}
body {
  display: flex;
  height: 100dvh;
  margin: 0;
  color: #17202b;
  background: #f4f6f9;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
h1,
h2 {
  margin: 0;
  font-size: 20px;
  font-weight: 700;
}
nav {
  width: 300px;
  padding: 16px;
  overflow: auto;
  background: #fff;
  border-right: 1px solid #d5dbe4;
}
input,
select,
button {
  min-height: 40px;
  padding: 0 12px;
  border: 1px solid #7d8896;
  border-radius: 8px;
  background: #fff;
}
input[type='checkbox'] {
  min-height: 0;
}
form button {
  color: #fff;
  background: #0b6a7d;
  border: 0;
  font-weight: 600;
  cursor: pointer;
}
#new-customer,
#new-customer label,
#chats {
  display: grid;
  gap: 4px;
  margin-bottom: 8px;
}
#chats button {
  text-align: left;
  border-color: transparent;
  cursor: pointer;
}
#chats button[aria-current='true'] {
  background: #dff4f8;
}
main:not([hidden]) {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  padding: 16px;
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
#messages {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  padding: 0;
  overflow: auto;
  list-style: none;
}
#messages li {
  max-width: 75%;
  padding: 8px 14px;
  border-radius: 16px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.customer {
  align-self: flex-end;
  color: #fff;
  background: #0b6a7d;
}
.business {
  align-self: flex-start;
  background: #fff;
}
#messages li > :is(img, video, audio, a, small) {
  display: block;
  max-width: 100%;
  color: inherit;
}
#messages .photo,
#messages video {
  width: 240px;
  height: 180px;
  margin: 6px 0;
  border-radius: 8px;
  object-fit: cover;
}
#messages .sticker {
  width: 96px;
  height: 96px;
}
#messages :is(small, blockquote, menu) {
  font-size: 13px;
}
#messages blockquote {
  margin: 0 0 4px;
  padding-left: 8px;
  border-left: 3px solid;
}
#messages menu {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  margin: 0;
  padding: 0;
}
#messages button {
  min-height: 28px;
  padding: 0;
  color: inherit;
  background: none;
  border: 0;
  text-decoration: underline;
  cursor: pointer;
}
#extras {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
  margin-bottom: 8px;
}
#samples {
  display: contents;
}
#attach {
  max-width: 220px;
  min-height: 0;
  border: 0;
  background: none;
}
#outside {
  color: #0b6a7d;
  background: #fff;
  border: 1px solid;
}
#notice {
  color: #a3161f;
}
#write {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
#write input {
  flex: 1 1 200px;
  min-width: 0;
}
@media (width < 700px) {
  body {
    flex-direction: column;
    height: auto;
  }
  nav {
    width: auto;
    max-height: 45dvh;
  }
  #messages {
    flex: none;
    height: 50dvh;
  }
}
