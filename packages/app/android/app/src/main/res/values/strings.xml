<resources>
    <string name="app_name">Foreword</string>
</resources>
